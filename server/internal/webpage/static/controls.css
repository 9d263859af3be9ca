/* Buttons, tabs and form fields. */
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--button-gradient);
  color: var(--on-brand);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.94);
}

.button:active {
  filter: brightness(0.85);
}

.button.is-outline {
  border: 1px solid currentColor;
  background: var(--surface);
  color: var(--primary);
}

.button.is-text {
  padding-inline: 12px;
  background: none;
  color: var(--primary);
}

.button.is-danger {
  background: var(--danger-surface);
  color: var(--danger);
}

.button.is-small {
  min-height: 44px;
  padding-inline: 14px;
  font-size: 0.875rem;
}

.button:disabled {
  background: var(--surface-muted);
  color: var(--text-secondary);
  cursor: not-allowed;
  filter: none;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
}

.tabs a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding-inline: 14px;
  border: 1px solid transparent;
  border-radius: 14px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

.tabs a:hover {
  color: var(--text);
}

.tabs a[aria-current] {
  border-color: var(--primary);
  background: var(--primary-surface);
  color: var(--primary);
}

.field {
  display: flex;
  flex-direction: column;
  min-height: 56px;
  padding: 7px 12px;
  border: 1px solid var(--input-border);
  border-radius: 8px;
  background: var(--surface);
}

.field > span {
  color: var(--text-secondary);
  font-size: 0.75rem;
  line-height: 1rem;
}

.field :is(input, select, textarea) {
  width: 100%;
  padding: 0;
  border: 0;
  outline: 0;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  text-overflow: ellipsis;
}

.field ::file-selector-button {
  margin: 4px 12px 4px 0;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--primary-surface);
  color: var(--primary);
  font: inherit;
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}

.field textarea {
  min-height: 6rem;
  resize: vertical;
}

.field ::placeholder {
  color: var(--text-secondary);
}

.field:focus-within {
  border-color: var(--primary);
  box-shadow: 0 0 0 1px var(--primary);
}

.field:has([aria-invalid='true']) {
  border-color: var(--danger);
}

.field:has([aria-invalid='true']):focus-within {
  box-shadow: 0 0 0 1px var(--danger);
}

.field-hint,
.field-error {
  margin-top: 4px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.stack > :is(.field-hint, .field-error) {
  margin-top: -8px;
}

.field-error {
  color: var(--danger);
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-block: 4px;
  cursor: pointer;
}

.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--primary);
}
