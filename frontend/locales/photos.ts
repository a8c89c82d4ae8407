import { defineTexts } from './define-texts';

export const photos = defineTexts({
  nl: {
    photos: {
      camera: 'Foto maken',
      library: 'Foto kiezen',
      shutter: 'Maak de foto',
      cameraDenied: 'De camera is niet beschikbaar. Je kunt wel een foto kiezen.',
      photo: 'Foto %{number}',
      open: 'Foto %{number} bekijken',
      remove: 'Foto %{number} verwijderen',
      retry: 'Foto opnieuw versturen',
      uploading: 'Foto wordt verstuurd',
      tooMany: {
        one: 'Je kunt één foto toevoegen.',
        other: 'Je kunt hooguit %{count} foto’s toevoegen.',
      },
      previous: 'Vorige foto',
      next: 'Volgende foto',
      position: '%{number} van %{total}',
    },
  },
  en: {
    photos: {
      camera: 'Take photo',
      library: 'Choose photo',
      shutter: 'Take the photo',
      cameraDenied: "The camera isn't available. You can still choose a photo.",
      photo: 'Photo %{number}',
      open: 'View photo %{number}',
      remove: 'Remove photo %{number}',
      retry: 'Upload photo again',
      uploading: 'Uploading photo',
      tooMany: { one: 'You can add one photo.', other: 'You can add at most %{count} photos.' },
      previous: 'Previous photo',
      next: 'Next photo',
      position: '%{number} of %{total}',
    },
  },
});
