/* The page: one column when narrow, then the phone beside it, then the phone between two. */
.panel {
  scroll-padding-bottom: 80px;

  * {
    box-sizing: border-box;
  }
  body {
    display: block;
    height: auto;
    background: var(--ground);
    color: var(--ink);
    font: 0.875rem/1.43 var(--font);
    font-variant-numeric: tabular-nums;
  }
  main {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
    max-width: 560px;
    padding: 16px;
    overflow: visible;
    background: none;
  }
  :is(h1, h2, p, ol) {
    margin: 0;
  }
  :focus-visible {
    outline: 2px solid var(--brand);
    outline-offset: 2px;
  }
}

.people,
.world {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.people {
  header {
    display: flex;
    align-items: center;
    gap: 12px;

    img {
      width: 48px;
      border-radius: 10px;
    }
    h1 {
      font-size: 1.375rem;
      line-height: 1.2;
      font-weight: 800;
    }
    p {
      color: var(--muted);
    }
  }
  .demo-notice {
    position: sticky;
    top: 0;
    z-index: 1;
    border-radius: 10px;
  }
  footer {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px;
    margin-top: auto;

    p {
      flex: 1 9em;
      color: var(--muted);
    }
  }
}

.to-phone {
  position: sticky;
  bottom: 12px;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  border-radius: 10px;
  background: var(--brand);
  box-shadow: 0 0 0 12px var(--ground);
  color: var(--onBrand);
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
}

.phone {
  position: sticky;
  top: 16px;
  grid-area: phone;
  display: flex;
  flex-direction: column;
  height: var(--height);
  overflow: clip;
  border: 10px solid var(--night);
  border-radius: 40px;
  background: var(--night);
  box-shadow: 0 16px 40px -12px color-mix(in srgb, var(--brandDeep) 45%, transparent);

  iframe {
    flex: 1;
    min-height: 0;
    width: 100%;
    padding-bottom: 10px;
    border: 0;
    background: var(--surface);
  }
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: 4px;
  height: 26px;
  padding: 4px 20px 0;
  background:
    radial-gradient(circle at 50% 14px, var(--night) 6px, transparent 6.5px), var(--brand);
  color: var(--signal);
  font-size: 12px;
  font-weight: 700;

  .icon {
    font-size: 15px;
  }
  &[data-signal='good'] {
    color: var(--onBrand);
  }
}

@media (min-width: 960px) {
  .panel main {
    /* At its tallest, the app's window is 390 by 844. */
    --height: clamp(540px, 100vh - 32px, 900px);
    grid-template: 'phone people' auto 'phone world' 1fr / 410px minmax(0, 1fr);
    column-gap: 32px;
    max-width: 1000px;
    padding: 16px 24px;
  }
  .people {
    grid-area: people;
  }
  .world {
    grid-area: world;
  }
}

@media (min-width: 1200px) {
  .panel main {
    grid-template: 'people phone world' var(--height) / minmax(0, 10fr) 410px minmax(0, 12fr);
    column-gap: clamp(20px, 2.2vw, 40px);
    align-content: center;
    max-width: 1440px;
    min-height: 100vh;
  }
  .people,
  .world {
    overflow-y: auto;
    scrollbar-width: thin;
  }
  .arrivals {
    flex: 1 0 180px;
    min-height: 0;
  }
}
