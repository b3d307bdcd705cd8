.screen {
  position: relative;
  aspect-ratio: 16 / 9;
  border: solid #161b26;
  border-width: 6px 6px 14px;
  border-radius: 10px;
  background: #04060b;
  box-shadow:
    0 0 0 1px var(--line),
    0 10px 24px rgb(0 0 0 / 35%);
}

/* The power lamp in the bezel. */
.screen::after {
  content: "";
  position: absolute;
  right: 10px;
  bottom: -9px;
  width: 14px;
  height: 4px;
  border-radius: 2px;
  background: var(--lamp);
  box-shadow: 0 0 6px var(--lamp);
}

.picture,
.dark {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: space-around;
}

.picture {
  padding: 0 12px 20px;
  background: linear-gradient(
    135deg,
    hsl(var(--hue) 60% 30%),
    hsl(calc(var(--hue) + 35) 60% 18%)
  );
  font-size: 26px;
}

.dark {
  color: #8a94a6;
  font-size: 18px;
}

.chart {
  display: flex;
  gap: 6px;
  width: 34%;
  height: 46%;
}

.chart i {
  flex: 1;
  border-radius: 4px 4px 0 0;
  background: hsl(var(--hue) 80% 80%);
  transform-origin: bottom;
  animation: sway 1.6s calc(var(--index) * -0.45s) ease-in-out infinite
    alternate;
}

.frozen .chart i {
  animation-play-state: paused;
}

@media (prefers-reduced-motion) {
  .chart i {
    animation-play-state: paused;
  }
}

@keyframes sway {
  from {
    transform: scaleY(0.2);
  }
}

.badges {
  position: absolute;
  top: 8px;
  right: 8px;
  display: flex;
  gap: 6px;
}

.badges span,
.volume,
.message {
  padding: 4px 12px;
  border-radius: 14px;
  background: rgb(0 0 0 / 65%);
  font-size: 13px;
  font-weight: 700;
}

.volume {
  position: absolute;
  inset: auto 8px 8px;
  display: grid;
  grid-template-columns: 76px 1fr;
  align-items: center;
}

.volume::after {
  content: "";
  height: 4px;
  border-radius: 2px;
  background: linear-gradient(90deg, white var(--volume), var(--track) 0);
}

.message {
  position: absolute;
  inset: 34% 16px auto;
  padding: 12px;
  background: white;
  color: var(--on-accent);
  font-size: 18px;
  text-align: center;
  overflow-wrap: anywhere;
}
