.frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#e4e4e7, #27272a);

  > iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 10px solid #09090b;
    border-radius: 36px;
    box-shadow: 0 0 0 2px #52525b;
  }

  aside {
    display: grid;
    gap: 18px;
    width: 230px;
    font-size: 14px;
  }

  h1 {
    margin: 0;
    font: 20px Inter-SemiBold;
  }

  p {
    margin: 0;
    color: light-dark(#52525b, #b4b4bb);
    font-size: 13px;
    line-height: 1.4;
  }

  label {
    display: flex;
    flex-direction: column;
    gap: 6px;
    font-family: Inter-Medium;
  }

  label.inline {
    flex-direction: row;
    align-items: center;
  }

  select {
    padding: 6px;
  }

  input,
  select {
    max-width: 230px;
    font: 14px Inter-Regular;
  }

  /* Equals MAX_PHONE_WIDTH, for a window that is narrowed after loading. */
  @media (width <= 700px) {
    > iframe {
      width: 100%;
      height: 100%;
      border: 0;
      border-radius: 0;
    }

    aside {
      display: none;
    }
  }
}
