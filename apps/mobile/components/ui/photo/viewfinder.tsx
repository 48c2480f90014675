import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";

import { CameraView } from "expo-camera";

import { useViewfinder } from "@/lib/camera";
import { space } from "@/lib/theme";
import { toast } from "@/lib/toast";

import { DarkRoom } from "./dark-room";

function OpenViewfinder({ finish }: { finish: (uri: string | null) => void }) {
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  function giveUp() {
    finish(null);
    toast.error("The camera didn't work. Try again, or choose a photo.");
  }

  function shoot() {
    setIsReady(false);
    camera.current?.takePictureAsync().then(({ uri }) => finish(uri), giveUp);
  }

  return (
    <DarkRoom label="Camera" onClose={() => finish(null)}>
      <CameraView
        ref={camera}
        facing="back"
        onCameraReady={() => setIsReady(true)}
        onMountError={giveUp}
        style={styles.view}
      />
      <IconButton
        icon="camera"
        size={40}
        iconColor="black"
        containerColor="white"
        accessibilityLabel="Take photo"
        disabled={!isReady}
        onPress={shoot}
        style={styles.shutter}
      />
    </DarkRoom>
  );
}

/** Mounted once; `takePicture()` opens it. */
export function Viewfinder() {
  const finish = useViewfinder((state) => state.finish);
  return finish ? <OpenViewfinder finish={finish} /> : null;
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  shutter: { alignSelf: "center", width: 76, height: 76, borderRadius: 38, marginVertical: space.page },
});
