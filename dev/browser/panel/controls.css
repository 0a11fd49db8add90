button,
select,
input[type='text'] {
  min-height: 34px;
  padding: 0 12px;
  border-radius: 10px;
  font: inherit;
}

button {
  border: 0;
  color: var(--accent-text);
  background: var(--accent-tint);
  font:
    13px Inter-SemiBold,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}

button:hover {
  filter: brightness(0.96);
}

button:active {
  filter: brightness(0.88);
}

button.primary,
button[aria-pressed='true'] {
  color: white;
  background: var(--primary);
}

select,
input[type='text'] {
  width: 210px;
  min-width: 0;
  border: 1px solid var(--border);
  color: inherit;
  background: white;
  text-overflow: ellipsis;
}

input[role='switch'] {
  width: 40px;
  height: 24px;
  border-radius: 12px;
  background: radial-gradient(circle, white 9px, transparent 10px) left / 24px no-repeat #94a3b8;
  appearance: none;
  cursor: pointer;
  transition: background 120ms;
}

input[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.row {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 40px;
}

.row > :first-child {
  flex: 1 1 auto;
}

.row button {
  min-width: 60px;
}

.segments {
  display: flex;
  margin: 18px 20px 0;
  padding: 3px;
  border-radius: 12px;
  background: var(--stage);
}

.segments button {
  flex: 1;
  color: var(--secondary-text);
  background: none;
}

.segments button[aria-pressed='true'] {
  color: var(--header);
  background: white;
}

.message {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
  padding: 12px;
  border-radius: 14px;
  background: var(--ground);
}

.message p {
  width: 100%;
  max-height: 200px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.hint {
  color: var(--secondary-text);
  font-size: 13px;
}

.truncated {
  overflow: hidden;
  color: var(--secondary-text);
  text-overflow: ellipsis;
}

.badge {
  padding: 2px 8px;
  border-radius: 10px;
  color: #92400e;
  background: #fef3c7;
  font:
    12px Inter-SemiBold,
    sans-serif;
}
