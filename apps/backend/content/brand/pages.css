/* The palette of the app's theme, for the server-rendered pages. */
:root {
  color-scheme: light dark;
  --page: #fff9f0;
  --card: #ffffff;
  --tint: #fff2e1;
  --text: #1f2933;
  --secondary: #69707e;
  --action: #ff715b;
  --on-action: #1f2933;
  --link: #c63c2a;
  --outline: #9d8f80;
  --danger: #d1212b;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0d1117;
    --card: #161b22;
    --tint: #21262d;
    --text: #f0f6fc;
    --secondary: #8b949e;
    --action: #e89d5c;
    --on-action: #0d1117;
    --link: #e89d5c;
    --outline: #60676e;
    --danger: #fa554c;
  }
}
* {
  box-sizing: border-box;
}
body {
  max-width: 512px;
  margin: 0 auto;
  padding: 16px;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
body.document {
  max-width: 760px;
}
a {
  color: var(--link);
}
header a {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 700;
  text-decoration: none;
}
main,
article,
form {
  align-content: start;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
main {
  margin: 12px 0 16px;
  padding: clamp(16px, 5vw, 32px);
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 4px 12px rgb(0 0 0 / 10%);
}
h1,
h2,
p,
ul,
ol {
  margin: 0;
}
h1 {
  font-size: 1.5rem;
  font-weight: 600;
  line-height: 1.33;
}
h2 {
  margin-top: 12px;
  font-size: 1.125rem;
  font-weight: 600;
}
label {
  margin: 8px 0 -6px;
  font-size: 0.875rem;
  font-weight: 600;
}
input,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
::placeholder {
  color: var(--secondary);
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 1px;
}
/* The link colour is a red, which around a field would look like an error. */
:is(input, textarea):focus-visible {
  outline-color: var(--text);
  outline-offset: -1px;
}
input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
button,
.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--action);
  color: var(--on-action);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
button:hover,
.button:hover {
  filter: brightness(1.06);
}
button:active,
.button:active,
button:disabled {
  opacity: 0.7;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 4px;
}
.actions > * {
  flex: 1 1 auto;
}
.outline {
  border-color: var(--outline);
  background: none;
  color: var(--link);
}
.danger {
  background: var(--danger);
  color: var(--card);
}
blockquote {
  margin: 0;
  padding: 16px;
  border-radius: 12px;
  background: var(--tint);
}
.points {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
.consent {
  font-size: 0.875rem;
  text-align: center;
}
.illustration {
  justify-self: center;
}
.illustration + h1,
.illustration + h1 + p {
  text-align: center;
}
.photos {
  display: grid;
  grid-template-columns: repeat(5, minmax(0, 1fr));
  gap: 8px;
}
.pet-grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px 12px;
  margin-top: 12px;
  padding: 0;
  list-style: none;
}
.pet-grid a {
  display: grid;
  color: inherit;
  text-decoration: none;
}
.pet-grid strong {
  margin-top: 6px;
}
.photos img,
.pet-grid img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 12px;
  background: var(--tint);
  object-fit: cover;
}
.photos a:first-child {
  grid-column: 1 / -1;
}
.photos a:first-child img {
  aspect-ratio: 4 / 3;
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0;
  list-style: none;
}
.tags li {
  padding: 4px 10px;
  border-radius: 8px;
  background: var(--tint);
  font-size: 0.875rem;
  font-weight: 500;
}
.secondary {
  color: var(--secondary);
}
.error {
  color: var(--danger);
  font-size: 0.875rem;
}
.user-text {
  margin-top: 4px;
  white-space: pre-line;
}
.code {
  font-size: 1.5rem;
  letter-spacing: 0.3em;
  text-align: center;
}
footer {
  color: var(--secondary);
  font-size: 0.875rem;
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 14px 10px;
  color: inherit;
  text-underline-offset: 3px;
}
footer [aria-current='true'] {
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
/* On a short screen, a form's field and button must stay above the keyboard. */
@media (max-height: 600px) {
  main:has(form) .illustration {
    display: none;
  }
}
@media (min-width: 840px) {
  body.wide {
    max-width: 1072px;
  }
  main:has(.photos) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    align-items: start;
    gap: 32px;
  }
  .wide h1,
  .document h1 {
    font-size: 1.875rem;
  }
  .photos {
    position: sticky;
    top: 16px;
  }
  .actions {
    max-width: 480px;
  }
  .pet-grid {
    grid-template-columns: repeat(4, minmax(0, 1fr));
    gap: 24px 16px;
  }
}
