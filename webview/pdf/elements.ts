import { getHeight, getWidth, type Box } from '@formats/pdf/geometry';

export function appendElement(parent: Element, className: string): HTMLDivElement {
  const element = document.createElement('div');
  element.className = className;
  parent.append(element);
  return element;
}

export function positionElement({ style }: HTMLElement, box: Box): void {
  style.translate = `${box.left}px ${box.top}px`;
  style.width = `${getWidth(box)}px`;
  style.height = `${getHeight(box)}px`;
}

export function getViewportBox(): Box {
  return { left: 0, top: 0, right: innerWidth, bottom: innerHeight };
}

export function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 1)));
}
