import type { SkPicture } from '@shopify/react-native-skia';

/** Owns the pictures that were sent to the UI thread, which throws if it reads one that has been disposed of. */
export interface PictureQueue {
  /** Returns the picture's index, which increases by one with each call. */
  addPicture(picture: SkPicture): number;
  /** Disposes of every picture that was added before the one with index. */
  disposePicturesBefore(index: number): void;
}

export function createPictureQueue(): PictureQueue {
  const pictures: SkPicture[] = [];
  let firstIndex = 0;
  return {
    addPicture: (picture) => {
      pictures.push(picture);
      return firstIndex + pictures.length - 1;
    },
    disposePicturesBefore: (index) => {
      for (; firstIndex < index; firstIndex++) pictures.shift()?.dispose();
    },
  };
}
