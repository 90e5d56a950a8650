// Window sizes in points.
export const SMALL_PHONE = { width: 320, height: 568 }
export const PHONE = { width: 390, height: 844 }
export const PHONE_LANDSCAPE = { width: 844, height: 390 }
export const TABLET = { width: 820, height: 1180 }
export const TABLET_LANDSCAPE = { width: 1180, height: 820 }
