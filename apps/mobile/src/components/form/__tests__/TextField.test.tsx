import { fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { ThemeProvider } from 'react-native-paper'
import { lightTheme } from '@/theme/theme'
import { FocusGroup } from '../FocusGroup'
import { TextField } from '../TextField'

test('the return key focuses the next field', () => {
  const cityInput = createRef()
  render(
    <ThemeProvider theme={lightTheme}>
      <FocusGroup>
        <TextField label="Postcode" />
        <TextField label="City" ref={cityInput} />
      </FocusGroup>
    </ThemeProvider>,
  )
  fireEvent(screen.getByLabelText('Postcode'), 'submitEditing')
  const focusedLabels = cityInput.current.focus.mock.contexts.map(
    ({ props }) => props['aria-label'],
  )
  expect(focusedLabels).toEqual(['City'])
})
