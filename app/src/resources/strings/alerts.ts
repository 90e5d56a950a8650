export const en = {}

export const pt: typeof en = {}
