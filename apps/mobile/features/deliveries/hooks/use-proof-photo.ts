import { useState } from "react";

import { usePhotoPicker } from "@/hooks/use-photo-picker";
import type { Jpeg } from "@/lib/image-manipulator";

/** Backing out of the camera keeps the photo taken before. */
export function useProofPhoto() {
  const pickPhoto = usePhotoPicker();
  const [photo, setPhoto] = useState<Jpeg>();

  async function takePhoto(): Promise<Jpeg | undefined> {
    const taken = (await pickPhoto({ cameraFirst: true })) ?? photo;
    setPhoto(taken);
    return taken;
  }
  return { photo, takePhoto };
}
