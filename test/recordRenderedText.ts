type TextModule = typeof import('../src/components/design-system/Text');

let spy: jest.SpiedFunction<TextModule['Text']> | undefined;

afterEach(() => spy?.mockRestore());

/**
 * Call it before rendering. The returned function gives the children of each `Text`
 * that has rendered since its previous call.
 */
export function recordRenderedText() {
  const textSpy = jest.spyOn(
    jest.requireActual<TextModule>('../src/components/design-system/Text'),
    'Text',
  );
  spy = textSpy;
  return function takeRenderedText() {
    const renderedText = textSpy.mock.calls.map(([props]) => props.children);
    textSpy.mockClear();
    return renderedText;
  };
}
