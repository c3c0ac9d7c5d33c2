import { useRef, useState } from 'react';
import type { Desk } from '../../server/demo/protocol';
import { controls } from '../demo/controls';
import { Card } from './Card';
import { OfficeField } from './OfficeField';
import { officeTasks, problemOf, type Task } from './officeTasks';
import { explain, tellOffice } from './standIn';

export function OfficeCard({ desk, onDone }: { desk: Desk; onDone(): void }) {
  const [openName, setOpenName] = useState<string>();
  const [news, setNews] = useState('');
  const openButton = useRef<HTMLButtonElement>(null);
  const tasks = officeTasks(desk);
  const open = tasks.find(({ name }) => name === openName);

  function toggle(task: Task) {
    setOpenName(task === open ? undefined : task.name);
    setNews('');
  }

  function finish({ done }: Task) {
    // The form goes, and would take the keyboard's place with it.
    openButton.current?.focus();
    setOpenName(undefined);
    setNews(done);
    controls.officePlayedAt.set(Date.now());
    onDone();
  }

  return (
    <Card title="Play the office">
      <div className="tasks">
        {tasks.map((task) => (
          <button
            key={task.name}
            ref={task === open ? openButton : undefined}
            aria-expanded={task === open}
            onClick={() => toggle(task)}
          >
            {task.name}
          </button>
        ))}
      </div>
      {open && <TaskForm key={open.name} task={open} onDone={() => finish(open)} />}
      <p role="status" className="news">
        {news}
      </p>
    </Card>
  );
}

function TaskForm({ task, onDone }: { task: Task; onDone(): void }) {
  const [problems, setProblems] = useState<(string | undefined)[]>([]);
  const [refusal, setRefusal] = useState('');
  const isSending = useRef(false);

  async function submit(element: HTMLFormElement) {
    if (isSending.current) return;
    const form = new FormData(element);
    const found = task.fields.map((field) => problemOf(field, form));
    const atFault = task.fields.find((_, index) => found[index]);
    setProblems(found);
    setRefusal('');
    if (atFault) return element.querySelector<HTMLElement>(`[name=${atFault.name}]`)?.focus();

    isSending.current = true;
    await tellOffice(task.command, task.body(form)).then(onDone, (error: unknown) =>
      setRefusal(explain(error)),
    );
    isSending.current = false;
  }

  for (const field of task.fields) {
    if ('options' in field && field.options.length === 0)
      return <p role="status">{field.ifNone}</p>;
  }
  return (
    <form
      aria-label={task.name}
      onChange={() => setProblems([])}
      onSubmit={(event) => {
        event.preventDefault();
        void submit(event.currentTarget);
      }}
    >
      {task.fields.map((field, index) => (
        <OfficeField key={field.name} field={field} problem={problems[index]} />
      ))}
      <p className="problem" role="alert">
        {refusal}
      </p>
      <button className="primary">{task.action}</button>
    </form>
  );
}
