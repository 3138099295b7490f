import type { BodyNode } from '../../editor';

export type ObserverMessage =
  { type: 'body-changed'; payload: BodyNode } | { type: 'caret-moved'; payload: number };

/**
 * Returns the script that runs in the WebView once the editor is ready. It labels the editor and
 * posts an `ObserverMessage` for each change. tentap's `getJSON` is avoided: it never settles when
 * the WebView is gone, and it retains every document that it has returned.
 */
export function buildObserverScript(accessibilityLabel: string): string {
  return `(function () {
    var element = document.querySelector('.ProseMirror');
    if (element.dataset.observed) return;
    element.dataset.observed = 'true';

    var editor = element.editor;
    function postMessage(type, payload) {
      window.ReactNativeWebView.postMessage(JSON.stringify({ type: type, payload: payload }));
    }
    element.setAttribute('aria-label', ${JSON.stringify(accessibilityLabel)});
    element.setAttribute('aria-multiline', 'true');
    editor.on('transaction', function (event) {
      if (event.transaction.docChanged) postMessage('body-changed', editor.getJSON());
      if (editor.isFocused) {
        var caret = editor.view.coordsAtPos(editor.state.selection.head);
        postMessage('caret-moved', caret.bottom - element.getBoundingClientRect().top);
      }
    });
  })();
  true;`;
}
