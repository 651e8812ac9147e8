/* global document, fetch, setInterval */
const REFRESH_INTERVAL_MS = 1000;

let renderedHtml = '';

/** The inbox is replaced only when it has changed, so that a selection survives. */
async function refreshInbox() {
  const html = await (await fetch('/dev/inbox.html')).text();
  if (html === renderedHtml) return;
  renderedHtml = html;
  document.getElementById('inbox').innerHTML = html;
}

setInterval(refreshInbox, REFRESH_INTERVAL_MS);
