export function getElement<Element extends HTMLElement>(id: string): Element {
  const element = document.querySelector<Element>(`#${id}`);
  if (!element) {
    throw new Error(`dev/index.html has no element with id '${id}'.`);
  }
  return element;
}
