import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { PhotoPicker } from '@/components/photos/photo-picker';
import { DateField, TimeField } from '@/components/ui/date-time-field';
import { startSession } from '@/services/session';
import { press, resident } from './support/app';

describe('dates and times', () => {
  async function pick(label, instant) {
    await press(label);
    const [picker] = (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock
      .lastCall;
    expect(picker.timeZoneName).toBe('Europe/Amsterdam');
    await act(() => picker.onValueChange({}, new Date(instant)));
    if (Platform.OS === 'ios') await press('Done');
  }

  test("the system's picker gives Amsterdam's day and time", async () => {
    const onChange = jest.fn();
    await render(
      <>
        <DateField label="Day" value="" onChange={onChange} />
        <TimeField label="Time" value="19:00" onChange={onChange} />
      </>,
    );
    await pick('Day', '2027-06-04T22:30:00Z');
    await pick('Time', '2030-01-15T23:30:00Z');
    expect(onChange.mock.calls).toEqual([['2027-06-05'], ['00:30']]);
  });
});

describe('photos', () => {
  const onPendingChange = jest.fn();

  function Form() {
    const [photos, setPhotos] = useState([]);
    return (
      <PhotoPicker
        label="Photos"
        max={2}
        value={photos}
        onChange={setPhotos}
        onPendingChange={onPendingChange}
      />
    );
  }

  beforeEach(async () => {
    await startSession(await resident());
    await render(<Form />);
  });

  test('photos from the camera and the library are shrunk and uploaded, up to the limit', async () => {
    await press('Take photo');
    await press('Take the photo');
    await press('Choose photo');

    await screen.findByText('2/2');
    await waitFor(() => expect(onPendingChange).toHaveBeenLastCalledWith(false));
    expect(screen.getAllByRole('button', { name: /^Remove photo/ })).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Choose photo' })).toBeNull();
    expect(ImageManipulator.manipulate.mock.calls).toEqual(
      ['camera', 'library'].map((source) => [
        `file:///${source}/photo.jpg`,
        { maxWidth: 1600, maxHeight: 1600 },
      ]),
    );

    await press('Remove photo 1');
    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });

  test('when the camera is denied, the library remains', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await press('Take photo');

    expect(await screen.findByText(/The camera isn't available/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose photo' })).toBeOnTheScreen();
  });

  test('an absurd pixel count is refused before it is decoded', async () => {
    launchImageLibraryAsync.mockResolvedValueOnce({
      assets: [{ uri: 'file:///huge.png', width: 30_000, height: 30_000 }],
    });
    await press('Choose photo');

    expect(await screen.findByText(/too many pixels/)).toBeOnTheScreen();
    expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  });
});
