import { useId } from 'react';
import type { Field, Option } from './officeTasks';

function grouped(options: Option[]) {
  const item = ({ value, text }: Option) => (
    <option key={value} value={value}>
      {text}
    </option>
  );
  return [...new Set(options.map(({ group }) => group))].map((group) => {
    const items = options.filter((option) => option.group === group).map(item);
    if (!group) return items;
    return (
      <optgroup key={group} label={group}>
        {items}
      </optgroup>
    );
  });
}

export function OfficeField({ field, problem }: { field: Field; problem?: string }) {
  const id = useId();
  const { name, label } = field;
  const shared = { name, 'aria-invalid': Boolean(problem), 'aria-describedby': `${id}-problem` };
  const problemLine = (
    <p id={`${id}-problem`} className="problem">
      {problem}
    </p>
  );

  if (field.kind === 'many') {
    return (
      <fieldset className="field">
        <legend>{label}</legend>
        <div className="ticks">
          {field.options.map(({ value, text }) => (
            <label key={value}>
              <input type="checkbox" value={value} {...shared} /> {text}
            </label>
          ))}
        </div>
        {problemLine}
      </fieldset>
    );
  }
  return (
    <div className={`field ${field.kind}`}>
      <label htmlFor={id}>{label}</label>
      {'options' in field ? (
        <select id={id} {...shared}>
          <option value="">Choose…</option>
          {grouped(field.options)}
        </select>
      ) : (
        <input
          id={id}
          {...shared}
          autoComplete="off"
          defaultValue={field.initial}
          inputMode={field.kind === 'money' ? 'decimal' : 'text'}
        />
      )}
      {problemLine}
    </div>
  );
}
