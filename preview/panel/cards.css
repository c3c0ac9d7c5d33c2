.accounts {
  gap: 0;
  padding: 12px 8px 4px;

  > h2,
  p {
    padding: 0 8px 4px;
  }
  summary {
    padding: calc((var(--target) - 20px) / 2) 12px;
    color: var(--brand);
    font-weight: 700;
    cursor: pointer;
  }
}
.account {
  gap: 12px;
  width: 100%;
  min-height: 48px;
  background: var(--surface);
  font-weight: 400;
  text-align: start;

  span {
    flex: 1;
    color: var(--ink);
    overflow-wrap: anywhere;
  }
  &[aria-pressed='true'] {
    background: var(--brandSoft);
  }
}

.tour ol {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;

  li {
    position: relative;
    padding-left: 2.1em;
    counter-increment: step;
  }
  li::before {
    content: counter(step);
    position: absolute;
    left: 0;
    width: 1.67em;
    border-radius: 50%;
    background: var(--signal);
    font-size: 0.75rem;
    font-weight: 700;
    line-height: 1.67;
    text-align: center;
  }
}

.camera {
  flex-flow: row wrap;
  column-gap: 12px;

  > :is(h2, p) {
    flex: 100%;
  }
}
.in-view {
  position: relative;
  display: grid;
  place-items: center;
  width: 6.4em;
  min-height: 8.5em;
  border-radius: 10px;
  background: var(--ground);
  text-align: center;

  p {
    padding: 8px;
  }
  img {
    position: absolute;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    object-fit: cover;
  }
  button {
    position: absolute;
    top: -6px;
    right: -6px;
    width: calc(var(--target) - 8px);
    min-height: calc(var(--target) - 8px);
    border-radius: 50%;
    background: var(--ink);
    color: var(--surface);
  }
}
.choices {
  display: grid;
  flex: 1 1 14em;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 6px;

  select {
    grid-column: span 2;
  }
  button {
    flex-wrap: wrap;
    align-content: center;
    gap: 0 6px;
    padding: 0 4px;
  }
}

.arrivals {
  [role='log'] {
    flex: 1;
    overflow-y: auto;
    scrollbar-width: thin;
  }
  article {
    display: flex;
    align-items: start;
    gap: 10px;
    padding: 8px 0;
    border-top: 1px solid var(--line);

    @media (prefers-reduced-motion: no-preference) {
      animation: arrive 1.2s;
    }
    > div {
      flex: 1;
      overflow-wrap: anywhere;
    }
    p {
      display: flex;
      flex-wrap: wrap;
      justify-content: space-between;
      column-gap: 8px;
      color: inherit;
    }
  }
  .badge {
    display: flex;
    margin-top: 2px;
    padding: 6px;
    border-radius: 50%;
  }
  img {
    display: block;
    width: 48px;
    height: 56px;
    border-radius: 6px;
    object-fit: cover;
  }
}
@keyframes arrive {
  from {
    background: var(--warningSoft);
  }
}
