.layout {
  display: flex;
  flex-direction: row-reverse;
  align-items: center;
  justify-content: center;
  gap: 88px;
  margin-block: auto;
  padding-bottom: 6vh;
}

.card {
  --title-gap: 6px;
  display: grid;
  gap: 22px;
  width: min(100%, 420px);
  padding: clamp(18px, 4vw, 32px);
  border-radius: 22px;
  background: var(--color-surface);

  a {
    font-weight: 600;
  }
}

.introduction {
  display: grid;
  gap: 20px;
  width: 420px;

  @media (width < 960px) {
    display: none;
  }
}

.headline {
  margin-block: -14px 6px;
  font: 700 2.75rem / 1.05 var(--family-text);
  text-wrap: balance;
}

.alternatives {
  display: flex;
  flex-wrap: wrap;
  gap: var(--layout-gap);

  button {
    flex: auto;
  }
}
