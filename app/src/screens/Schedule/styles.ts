import { StyleSheet } from 'react-native'
import { listContent } from '../../components/ui/Screen/styles'

export const styles = StyleSheet.create({
  segments: { ...listContent, flexGrow: 0, paddingBottom: 4 },
})
