import 'i18next'
import type { StringResources } from '../resources/strings'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: StringResources }
  }
}
