import { useId, type ReactNode } from 'react';

interface Props {
  title: string;
  className?: string;
  children: ReactNode;
}

export function Card({ title, className = '', children }: Props) {
  const id = useId();
  return (
    <section aria-labelledby={id} className={`card ${className}`}>
      <h2 id={id}>{title}</h2>
      {children}
    </section>
  );
}
