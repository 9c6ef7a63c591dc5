.control-row {
  display: grid;
  grid-template-columns: 92px 1fr;
  align-items: baseline;
  margin-top: 12px;
  color: var(--muted-text);
}

.control-row > div {
  display: flex;
  flex-wrap: wrap;
  gap: 5px;
}

.pill,
button {
  position: relative;
  padding: 6px 10px;
  border: 1px solid transparent;
  border-radius: 999px;
  background: var(--inset);
  color: var(--text);
  font:
    12px/17px Poppins-Medium,
    sans-serif;
  cursor: pointer;
}

button {
  border-color: var(--outline);
  background: var(--card);
}

.pill input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: inherit;
}

.pill:hover,
button:enabled:hover {
  border-color: var(--accent);
}

.pill:has(:checked) {
  background: #08820e;
  color: #ffffff;
}

.pill:has(:focus-visible),
button:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

button:active {
  background: var(--inset);
}

button:disabled {
  opacity: 0.5;
  cursor: progress;
}

button.destructive {
  color: var(--destructive);
}
