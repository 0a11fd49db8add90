import { useEffect, useState } from 'react';
import { Image, type LayoutChangeEvent } from 'react-native';

/** Width over height. Used for a PDF, and until an image has been measured. */
const DEFAULT_ASPECT_RATIO = 3 / 4;

export interface Size {
  width: number;
  height: number;
}

/** Returns the largest size with `aspectRatio` inside `frameSize`. */
export function fitSize(aspectRatio: number, frameSize: Size): Size {
  const width = Math.min(frameSize.width, frameSize.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Returns the largest size of the image at `imageUri` inside the view that gets `onFrameLayout`. */
export function useFittedSize(imageUri: string | null) {
  const [frameSize, setFrameSize] = useState<Size>({ width: 0, height: 0 });
  const [imageAspectRatio, setImageAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  useEffect(() => {
    let isCurrent = true;
    if (imageUri) {
      Image.getSize(
        imageUri,
        (width, height) => isCurrent && setImageAspectRatio(width / height),
        () => isCurrent && setImageAspectRatio(DEFAULT_ASPECT_RATIO),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [imageUri]);

  const aspectRatio = imageUri ? imageAspectRatio : DEFAULT_ASPECT_RATIO;
  return {
    fittedSize: fitSize(aspectRatio, frameSize),
    onFrameLayout: (event: LayoutChangeEvent) => setFrameSize(event.nativeEvent.layout),
  };
}
