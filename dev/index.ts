import { getElement } from './getElement';

const MIN_FRAMED_WINDOW_WIDTH = 740;

if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) {
  // The frame loads this page in an iframe, so modals and window dimensions are phone-sized too.
  getElement('root').append(
    getElement<HTMLTemplateElement>('phone-frame').content,
  );
} else {
  import('./registerApp');
}
