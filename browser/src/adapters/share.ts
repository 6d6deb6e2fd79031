import { copyText } from '../../../app/src/services/clipboard';
import { currentLanguage } from '../../../app/src/stores/preferences';
import { commonStrings } from '../../../app/src/strings/common';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>
) {
  return Object.assign(document.createElement(tag), properties);
}

/** Where the browser has no share sheet, the text is shown, ready to copy. */
function showText(message: string): void {
  const strings = commonStrings[currentLanguage()];
  const sheet = element('dialog', {
    className: 'share-sheet',
    ariaLabel: strings.share,
    onclose: () => sheet.remove(),
  });
  const copy = element('button', {
    textContent: strings.copy,
    autofocus: true,
    onclick() {
      copyText(message);
      copy.textContent = strings.copied;
    },
  });
  sheet.append(
    strings.share,
    element('pre', { textContent: message, tabIndex: 0 }),
    copy,
    element('button', {
      textContent: strings.close,
      onclick: () => sheet.close(),
    })
  );
  document.body.append(sheet);
  sheet.showModal();
}

export default {
  async open({ message }: { message: string }): Promise<void> {
    if (!navigator.share) return showText(message);
    await navigator.share({ text: message }).catch((error: DOMException) => {
      if (error.name !== 'AbortError') showText(message);
    });
  },
};
