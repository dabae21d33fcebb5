/* global document */
// Adds the "current location" button to the sighting form, which also works without this script.
const button = document.getElementById('locate')
const { lat, lng, placeLabel } = button.form.elements
const initialLabel = button.textContent

function setPosition(coords, label) {
  lat.value = coords?.latitude ?? ''
  lng.value = coords?.longitude ?? ''
  placeLabel.required = !coords
  button.textContent = label
  button.disabled = false
}

button.addEventListener('click', () => {
  if (lat.value) return setPosition(undefined, initialLabel)
  button.disabled = true
  navigator.geolocation.getCurrentPosition(
    ({ coords }) => setPosition(coords, button.dataset.located),
    () => setPosition(undefined, button.dataset.failed),
    { enableHighAccuracy: true, timeout: 15_000 },
  )
})
button.removeAttribute('style')
