function formatPlaybackTime(seconds) {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Replaces a player with the message that offers a download. */
function showPlaybackFailure(container) {
  container.querySelector('audio, video').pause();
  for (const child of container.children) {
    child.hidden = !child.matches('.playback-failure');
  }
}

/** Calls onFailure if the browser cannot play the file. A lost connection is retried on play. */
function watchPlaybackFailure(media, onFailure) {
  function checkError() {
    const isNetworkFault = !navigator.onLine || media.error?.code === MediaError.MEDIA_ERR_NETWORK;
    if (media.error && !isNetworkFault) onFailure();
  }
  media.addEventListener('error', checkError);
  checkError();
}

function startPlayback(media) {
  if (media.error) {
    const { currentTime } = media;
    media.load();
    media.currentTime = currentTime;
  }
  // The promise also rejects on an early pause. Real failures arrive as the error event.
  media.play().catch(() => undefined);
}

function enhanceVoice(container) {
  const audio = container.querySelector('audio');
  const button = container.querySelector('.play-button');
  const slider = container.querySelector('input');
  // The stored duration is used because a streamed recording may report Infinity.
  const durationSec = Number(slider.max);

  function renderPlayer() {
    const isPlaying = !audio.paused && !audio.error;
    const positionSec = audio.ended ? 0 : Math.min(audio.currentTime, durationSec);
    container.classList.toggle('playing', isPlaying);
    container.style.setProperty('--progress', `${(100 * positionSec) / durationSec}%`);
    container.querySelector('.voice-time').textContent = formatPlaybackTime(
      isPlaying || positionSec > 0 ? positionSec : durationSec,
    );
    button.setAttribute('aria-label', `${isPlaying ? 'Pause' : 'Play'} ${container.dataset.name}`);
    slider.value = positionSec;
    slider.setAttribute(
      'aria-valuetext',
      `${formatPlaybackTime(positionSec)} of ${formatPlaybackTime(durationSec)}`,
    );
  }

  for (const eventName of ['play', 'pause', 'timeupdate', 'ended', 'error']) {
    audio.addEventListener(eventName, renderPlayer);
  }
  button.addEventListener('click', () => {
    if (audio.paused || audio.error) startPlayback(audio);
    else audio.pause();
  });
  slider.addEventListener('input', () => {
    audio.currentTime = Number(slider.value);
    renderPlayer();
  });
  audio.hidden = true;
  container.querySelector('.voice-player').hidden = false;
  renderPlayer();
  watchPlaybackFailure(audio, () => showPlaybackFailure(container));
}

function enhanceVideo(container) {
  const video = container.querySelector('video');
  const cover = container.querySelector('.video-cover');

  // A browser without the video codec reports no error: it plays the sound with a width of 0.
  function checkPicture() {
    if (video.readyState >= video.HAVE_METADATA && video.videoWidth === 0) {
      showPlaybackFailure(container);
    }
  }

  cover.addEventListener('click', () => {
    cover.hidden = true;
    video.controls = true;
    video.focus();
    startPlayback(video);
  });
  video.controls = false;
  cover.hidden = false;
  video.addEventListener('loadedmetadata', checkPicture);
  checkPicture();
  watchPlaybackFailure(video, () => showPlaybackFailure(container));
}

function pauseOtherPlayers(event) {
  for (const media of document.querySelectorAll('audio, video')) {
    if (media !== event.target) media.pause();
  }
}

document.querySelectorAll('.voice').forEach(enhanceVoice);
document.querySelectorAll('.video').forEach(enhanceVideo);
document.addEventListener('play', pauseOtherPlayers, { capture: true });
