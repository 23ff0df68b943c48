@layer deckle {
  html,
  body,
  body > svg {
    display: block;
    width: 100%;
    height: 100%;
    margin: 0;
  }
}
