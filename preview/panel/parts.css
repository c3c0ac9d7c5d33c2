.icon {
  flex: none;
  font: 20px/1 MaterialDesignIcons;

  &::before {
    content: attr(data-glyph);
  }
}

.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--surface);

  h2 {
    font-size: 1rem;
  }
  :where(p, small) {
    color: var(--muted);
  }
  small {
    display: block;
    font-size: 0.8125rem;
  }
  /* Out of the layout, but still a live region. */
  p:empty {
    position: absolute;
  }
}

:where(.panel) {
  --target: 48px;
  @media (min-width: 960px) and (pointer: fine) {
    --target: 36px;
  }

  :where(button, select, .field > input) {
    min-height: var(--target);
    border-radius: 10px;
    font: inherit;
  }
  :where(button) {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 6px;
    padding: 0 8px;
    border: 0;
    background: var(--brandSoft);
    color: var(--brand);
    font-weight: 700;
    cursor: pointer;

    &:hover {
      filter: brightness(0.96);
    }
    &:active {
      filter: brightness(0.88);
    }
  }
  :where(select, .field > input) {
    width: 100%;
    padding: 0 8px;
    border: 1px solid var(--outline);
    background: var(--surface);
    color: inherit;
    text-overflow: ellipsis;
  }
}

.primary,
.choices [aria-pressed='true'],
.tasks [aria-expanded='true'] {
  background: var(--brand);
  color: var(--onBrand);
}
.quiet {
  background: var(--ground);
}
.destructive,
.world > .problem {
  padding: 8px 16px;
  border-radius: 10px;
  background: var(--dangerSoft);
  color: var(--danger);
}
.card .problem {
  color: var(--danger);
  font-weight: 700;
  overflow-wrap: anywhere;
}
.card .news {
  color: var(--success);
}

.signal {
  flex-flow: row wrap;
  align-items: center;
  column-gap: 16px;
}
.segments {
  display: flex;
  flex: 1 1 17em;
  flex-wrap: wrap;
  border-radius: 10px;
  background: var(--ground);

  label {
    position: relative;
    display: flex;
    flex: auto;
    align-items: center;
    justify-content: center;
    gap: 4px;
    min-height: var(--target);
    border-radius: 10px;
    color: var(--muted);
    font-weight: 700;

    &:has(:checked) {
      background: var(--signal);
      color: var(--ink);
    }
    &:has([value='good']:checked) {
      background: var(--brand);
      color: var(--onBrand);
    }
  }
  input {
    position: absolute;
    width: 100%;
    height: 100%;
    margin: 0;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}

.tasks {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, max(7.75em, 30%)), 1fr));
  gap: 6px;

  button {
    padding: 0 4px;
  }
  + form {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;

    > :is(button, p) {
      flex: 100%;
    }
  }
}
.field {
  flex: 100%;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;

  &:is(.money, .text) {
    flex: 8em;
  }
  > :is(label, legend) {
    display: block;
    padding: 0 0 2px;
    font-weight: 700;
  }
  :focus-visible {
    outline-offset: -1px;
  }
  .problem {
    margin-top: 4px;
  }
  [aria-invalid='true'] {
    outline-color: var(--danger);
    border-color: var(--danger);
  }
}
.ticks {
  max-height: 200px;
  overflow-y: auto;
  accent-color: var(--brand);

  label {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: calc(var(--target) - 8px);
    overflow-wrap: anywhere;
  }
}
