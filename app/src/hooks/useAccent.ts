import { colors } from '../colors'
import { useSettings } from './useSettings'

export const useAccent = (): string => colors[useSettings().accent]
