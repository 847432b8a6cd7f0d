const MAX_PHONE_WIDTH = 700;

const container = document.getElementById('root')!;

// The frame loads this page again in a phone-sized iframe, so the app measures a phone's window.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  void import('./frame/renderFrame').then(({ renderFrame }) =>
    renderFrame(container),
  );
} else {
  void import('./renderApp').then(({ renderApp }) => renderApp(container));
}
