.voice audio {
  display: block;
  width: 100%;
}
.voice-player {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: 10px var(--space-lg) 10px 10px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-pill);
}
.play-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: var(--color-primary);
  color: var(--color-on-primary);
  cursor: pointer;
}
.play-button:active {
  scale: 0.94;
}
.voice.playing .play-button .icon:first-child,
.voice:not(.playing) .play-button .icon:last-child {
  display: none;
}
.voice-time {
  flex: none;
  min-width: 2.2em;
  color: var(--color-text-muted);
  font-variant-numeric: tabular-nums;
  text-align: end;
}
.waveform {
  position: relative;
  flex: 1;
  height: var(--touch-target);
  border-radius: var(--space-xs);
}
.waveform > * {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
}
.waveform path {
  stroke: var(--color-outline);
  stroke-linecap: round;
  stroke-width: clamp(2px, 0.62vw, 4px);
  vector-effect: non-scaling-stroke;
}
.waveform .played {
  clip-path: inset(0 calc(100% - var(--progress, 0%)) 0 0);
}
.waveform .played path {
  stroke: var(--color-primary);
}
.waveform input {
  opacity: 0;
  cursor: pointer;
}
.waveform:has(:focus-visible) {
  outline: 3px solid var(--color-primary);
  outline-offset: 2px;
}

.video-frame {
  position: relative;
  overflow: hidden;
  border-radius: var(--radius-md);
  background: linear-gradient(var(--sky-top), var(--sky-upper));
}
.video video {
  display: block;
  width: 100%;
  height: auto;
  min-height: 9rem;
  max-height: min(80vh, 36rem);
}
.video-cover {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  width: 100%;
  border: 0;
  border-radius: inherit;
  background: none;
  cursor: pointer;
}
.video-cover:focus-visible {
  outline-color: var(--color-accent);
  outline-offset: -3px;
}
.video-cover .play-button {
  width: 68px;
  height: 68px;
  background: var(--sky-paper);
  color: var(--sky-top);
  box-shadow: 0 6px 24px var(--color-shadow);
}
.video-cover .icon {
  width: 30px;
  height: 30px;
}
.video figcaption {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
}
.video figcaption a {
  padding-block: var(--space-md);
  font-weight: 600;
}
.playback-failure {
  padding: var(--space-xl) var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--color-surface-muted);
}
