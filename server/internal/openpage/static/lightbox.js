/** Opens the gallery's links in a dialog. Without this script they open the photo itself. */
function enhanceGallery(gallery, dialog) {
  const SWIPE_DISTANCE_PX = 48;
  const links = [...gallery.querySelectorAll('a')];
  const image = dialog.querySelector('img');
  let currentIndex = 0;
  let swipeStartX = null;

  function showPhoto(index) {
    currentIndex = (index + links.length) % links.length;
    const link = links[currentIndex];
    const thumbnail = link.querySelector('img');
    image.src = thumbnail.src;
    image.alt = thumbnail.alt;
    dialog.querySelector('[data-position]').textContent = `${currentIndex + 1} of ${links.length}`;
    dialog.querySelector('[data-download]').href = link.dataset.downloadUrl;
    preloadImage(link.href, () => {
      if (link === links[currentIndex]) image.src = link.href;
    });
  }

  links.forEach((link, index) => {
    link.addEventListener('click', (event) => {
      if (event.ctrlKey || event.metaKey || event.shiftKey) return;
      event.preventDefault();
      showPhoto(index);
      dialog.showModal();
    });
  });
  dialog.querySelectorAll('[data-step]').forEach((button) => {
    button.addEventListener('click', () => showPhoto(currentIndex + Number(button.dataset.step)));
  });
  dialog.querySelector('[data-close]').addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => links[currentIndex].focus());
  dialog.addEventListener('keydown', (event) => {
    if (event.key === 'ArrowLeft') showPhoto(currentIndex - 1);
    if (event.key === 'ArrowRight') showPhoto(currentIndex + 1);
  });
  image.addEventListener('pointerdown', (event) => {
    swipeStartX = event.isPrimary ? event.clientX : null;
  });
  image.addEventListener('pointerup', (event) => {
    const distance = swipeStartX === null ? 0 : swipeStartX - event.clientX;
    swipeStartX = null;
    if (Math.abs(distance) > SWIPE_DISTANCE_PX) showPhoto(currentIndex + Math.sign(distance));
  });

  // The first tile is larger than its thumbnail, so the full photo replaces it after the page loads.
  window.addEventListener('load', () => {
    preloadImage(links[0].href, () => {
      links[0].querySelector('img').src = links[0].href;
    });
  });
}

function preloadImage(url, onLoad) {
  const image = new Image();
  image.addEventListener('load', onLoad);
  image.src = url;
}

document.querySelectorAll('.gallery').forEach((gallery) => {
  const dialog = document.querySelector('.lightbox');
  if (dialog.showModal) enhanceGallery(gallery, dialog);
});
