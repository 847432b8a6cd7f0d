.calendar {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  justify-items: center;
  padding: 4px 8px 8px;

  header {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    width: 100%;

    span {
      flex: 1;
      padding-left: 8px;
      font: 17px Inter-SemiBold;
    }

    button {
      color: var(--accent);
      font-size: 28px;
    }
  }

  small {
    padding: 4px 0;
    color: light-dark(#636366, #aeaeb2);
  }

  button {
    width: 44px;
    height: 44px;
    padding: 0;
    border: 0;
    border-radius: 50%;
    background: none;
    font: 17px Inter-Regular;
    cursor: pointer;

    &[aria-pressed='true'] {
      background: var(--accent);
      color: light-dark(#fff, #000);
    }
  }
}
