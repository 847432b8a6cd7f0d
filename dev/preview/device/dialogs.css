.alert,
.share-sheet {
  --separator: light-dark(#c6c6c8, #48484a);
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f5f5f5, #2c2c2e);
  text-align: center;
  overflow-wrap: anywhere;

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  header {
    padding: 18px 16px;
  }

  h2 {
    margin: 0;
    font: 17px/22px Inter-SemiBold;
  }

  p {
    margin: 4px 0 0;
    font-size: 13px;
    line-height: 18px;
    white-space: pre-line;
  }

  footer {
    display: flex;
    flex-wrap: wrap;
    gap: 1px;
    padding-top: 1px;
    background: var(--separator);
  }

  footer[data-button-count='3'] {
    flex-direction: column;
    .cancel {
      order: 1;
    }
  }

  button {
    flex: 1 1 auto;
    min-width: 49%;
    min-height: 44px;
    padding: 8px;
    border: 0;
    background: light-dark(#f5f5f5, #2c2c2e);
    color: light-dark(#0062cc, #64b0ff);
    font: 17px Inter-Regular;
    outline-offset: -3px;
    cursor: pointer;

    &:active {
      background: var(--separator);
    }

    &.cancel {
      font-family: Inter-SemiBold;
    }

    &.destructive {
      color: light-dark(#d70015, #ff6961);
    }
  }
}

.alert {
  width: 270px;
}

.share-sheet {
  width: calc(100% - 16px);
  max-width: none;
  margin-bottom: max(8px, var(--inset-bottom, 0px));

  iframe {
    display: block;
    width: 100%;
    height: 60vh;
    border: 0;
  }
}
