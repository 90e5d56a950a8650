import { act, renderHook } from '@testing-library/react-native'
import { i18n } from '../i18n'
import { LANGUAGES, strings } from '../resources/strings'
import { StringsProvider, useStrings } from './useStrings'

const entriesOf = (tree, path = []) =>
  typeof tree === 'string'
    ? [[path.join('.'), tree]]
    : Object.entries(tree).flatMap(([name, branch]) =>
        entriesOf(branch, [...path, name]),
      )

const valuesFor = (template, value) =>
  Object.fromEntries(
    [...template.matchAll(/{{(\w+)(, datetime)?/g)].map(([, name, isDate]) => [
      name,
      isDate ? new Date(2026, 7, 13) : value,
    ]),
  )

test('every string reads as i18next gives it, also after a change of language', async () => {
  const { result } = renderHook(useStrings, { wrapper: StringsProvider })
  for (const language of LANGUAGES) {
    await act(() => i18n.changeLanguage(language))
    for (const [key, template] of entriesOf(strings[language])) {
      for (const value of ['Équipe', 0]) {
        const values = valuesFor(template, value)
        expect(result.current(key, values)).toBe(i18n.t(key, values))
      }
    }
  }
})

test.each(['{{side}}', '$t(common.back)', '$& $1', '<b>&'])(
  'a team named %s keeps its name',
  async (name) => {
    await i18n.changeLanguage('en')
    const { result } = renderHook(useStrings, { wrapper: StringsProvider })
    expect(result.current('match.header.team', { name, side: 'Dire' })).toBe(
      `${name}, Dire`,
    )
  },
)
