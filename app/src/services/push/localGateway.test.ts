import { PermissionsAndroid, Platform } from 'react-native'
import { LocalPushGateway } from './localGateway'

test.each([32, 33])(
  'at version %i, only Android 13 and later is asked',
  async (version) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false)
    const request = jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('denied')
    const asks = Platform.OS === 'android' && version >= 33

    const gateway = new LocalPushGateway()
    await gateway.getPermission()
    expect(request).not.toHaveBeenCalled()
    expect(await gateway.requestPermission()).toBe(asks ? 'denied' : 'granted')
    expect(request.mock.calls).toEqual(
      asks ? [['android.permission.POST_NOTIFICATIONS']] : [],
    )
  },
)
