import type { RootParams } from '../routes/params'

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library reads this interface
    interface RootParamList extends RootParams {}
  }
}
