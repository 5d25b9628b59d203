/** The dev tools sit outside the app's theme provider and look the same in every theme. */
export const PALETTE = {
  page: '#14181F',
  surface: '#1D232D',
  border: '#364050',
  text: '#F2F5F9',
  textSecondary: '#A9B1BD',
  accent: '#7CC0FF',
  // The strip is on screen with the app, so it obeys Night red: no green or blue pixel.
  stripBackground: '#000000',
  stripText: '#FF0000',
};
