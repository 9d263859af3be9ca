export function getElement<Element extends HTMLElement = HTMLElement>(id: string): Element {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id "${id}"`);
  return element as Element;
}

/** Skips an unchanged value, because a write costs a layout and this runs on every frame. */
export function setText(id: string, text: string): void {
  const element = getElement(id);
  if (element.textContent !== text) element.textContent = text;
}

export function setVisible(id: string, isVisible: boolean): void {
  getElement(id).toggleAttribute('hidden', !isVisible);
}

export function createElement(tagName: string, className: string, text = ''): HTMLElement {
  return Object.assign(document.createElement(tagName), { className, textContent: text });
}
