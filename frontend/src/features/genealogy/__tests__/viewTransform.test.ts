import { centerTransform, clampTransform, zoomTransform } from '../services/viewTransform';

const BOUNDS = { viewportWidth: 400, viewportHeight: 300, contentWidth: 1_600, contentHeight: 600 };
const TRANSFORM = { x: -200, y: -100, scale: 1 };

it('keeps the content under the focus still while zooming', () => {
  expect(zoomTransform(TRANSFORM, 2, { x: 100, y: 50 }, BOUNDS)).toEqual({
    x: -500,
    y: -250,
    scale: 2,
  });
});

it('stops zooming out when the content fits, and centres it', () => {
  expect(zoomTransform(TRANSFORM, 0.01, { x: 0, y: 0 }, BOUNDS)).toEqual({
    x: 0,
    y: 75,
    scale: 0.25,
  });
});

it('stops a pan at the edges of the content', () => {
  expect(clampTransform({ x: 50, y: -900, scale: 1 }, BOUNDS)).toEqual({ x: 0, y: -300, scale: 1 });
});

it('brings a content point to the middle of the viewport', () => {
  expect(centerTransform({ x: 800, y: 300 }, BOUNDS)).toEqual({ x: -600, y: -150, scale: 1 });
});
