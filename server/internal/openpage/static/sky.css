:root {
  --sheet-overlap: clamp(30px, 8vw, 96px);
}

/* The stops are measured from the bottom, so that a title of any length stays on the dark part. */
.sky {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  padding: clamp(48px, 8vw, 96px) var(--space-xl) clamp(178px, 20vw, 240px);
  background: linear-gradient(
      to top,
      var(--sky-horizon) 66px,
      var(--sky-lower) 118px,
      var(--sky-upper) 205px,
      var(--sky-top)
    )
    var(--sky-top);
  color: var(--sky-text);
  text-align: center;
}
.sky.night {
  background: linear-gradient(to top, var(--sky-lower) 40px, var(--sky-upper) 150px, var(--sky-top))
    var(--sky-top);
}
.sky-text {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  max-width: 52rem;
  margin-inline: auto;
  text-wrap: balance;
}
.sky h1 {
  font-size: clamp(2.25rem, 6.4vw, 4rem);
  letter-spacing: -0.015em;
  line-height: 1.08;
}
.sky h1.long {
  font-size: clamp(1.625rem, 4.4vw, 2.625rem);
  line-height: 1.16;
}
.sky .label {
  color: var(--sky-text-accent);
}
.sky .wordmark {
  color: var(--sky-text-accent);
}
.stars,
.sun,
.hills {
  position: absolute;
  z-index: -1;
}
.stars {
  inset: 0;
  width: 100%;
  height: 70%;
  fill: var(--sky-text);
  opacity: 0.55;
  mask: linear-gradient(black 30%, transparent);
}
.sun {
  right: max(11%, 50% - 34rem);
  bottom: 52px;
  width: clamp(64px, 8vw, 92px);
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--sky-sun);
  box-shadow: 0 0 60px 34px color-mix(in srgb, var(--sky-horizon) 55%, transparent);
}
.night .sun {
  bottom: -14px;
}
.hills {
  bottom: -1px;
  left: 0;
  width: 100%;
  height: 104px;
}
.hill-far {
  fill: var(--sky-hill-far);
}
.hill-middle {
  fill: var(--sky-hill-middle);
}
.hill-near {
  fill: var(--sky-hill-near);
}
.envelope {
  width: 176px;
  margin-bottom: var(--space-xs);
  margin-left: -88px;
}
.envelope-trail {
  fill: none;
  stroke: var(--sky-text);
  stroke-dasharray: 0 8;
  stroke-linecap: round;
  stroke-width: 2;
  opacity: 0.7;
}
.envelope-paper {
  fill: var(--sky-paper);
}
.envelope-fold {
  fill: none;
  stroke: var(--sky-paper-fold);
  stroke-width: 1.5;
}
.envelope-seal {
  fill: var(--sky-horizon);
}

@media screen and (prefers-reduced-motion: no-preference) {
  .sun {
    animation: rise 2.4s ease-out;
  }
  .sheet:first-child {
    animation: rise var(--duration-slow) ease-out;
  }
}
@keyframes rise {
  from {
    translate: 0 28px;
  }
}
