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
.pet-grid img {
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: 6px;
  border-radius: 12px;
  background: var(--tint);
  object-fit: cover;
}
