#strip {
  width: 100%;
  max-width: 430px;
  margin: 0 auto;
  font: 14px/20px var(--font);
}

.to-panel {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 0 16px;
  background: var(--ink);
  color: var(--onBrandMuted);
  text-decoration: none;

  b {
    flex: 1;
    color: var(--signal);
  }
  &::after {
    content: '›' / '';
    font-size: 24px;
  }
}

.demo-notice {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 0 4px 0 16px;
  background: var(--warningSoft);
  color: var(--warning);

  p {
    flex: 1;
    margin: 8px 0;
  }
  button {
    min-height: 48px;
    padding: 0 12px;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    font-weight: 700;
    cursor: pointer;
  }
}
