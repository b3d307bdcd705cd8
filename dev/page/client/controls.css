:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.pill {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 18px;
  border: 0;
  border-radius: 22px;
  background: var(--glass);
  color: inherit;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.pill:hover {
  box-shadow: inset 0 0 0 1px var(--accent);
}

.pill:active {
  opacity: 0.7;
}

.primary {
  background: var(--accent);
  color: var(--on-accent);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 8px;
}

details {
  border-top: 1px solid var(--line);
}

details[open] {
  padding-bottom: 14px;
}

summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-weight: 700;
  list-style: none;
  cursor: pointer;
}

summary::after {
  content: "";
  width: 6px;
  height: 6px;
  margin-right: 4px;
  border: solid var(--muted);
  border-width: 0 2px 2px 0;
  rotate: -45deg;
}

[open] > summary::after {
  rotate: 45deg;
}

.note {
  margin-left: auto;
}

.note.warning {
  color: var(--busy);
  font-weight: 700;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
}

select,
input {
  flex: none;
  width: 148px;
  accent-color: var(--accent);
}

select,
[type="number"],
[type="text"] {
  height: 36px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 18px;
  background: var(--sheet);
  color: inherit;
  font: inherit;
  font-size: 14px;
}

[role="switch"] {
  --knob: white;
  width: 44px;
  height: 26px;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, var(--knob) 9px, transparent 10px) left /
    26px 26px no-repeat var(--track);
  transition: background-position 0.15s;
  cursor: pointer;
}

[role="switch"]:checked {
  --knob: var(--on-accent);
  background-color: var(--accent);
  background-position: right;
}
