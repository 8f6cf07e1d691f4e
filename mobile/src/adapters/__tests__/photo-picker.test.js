import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { pickPhoto } from "@/adapters/photo-picker";

jest.mock("expo-image-picker");

const resize = jest.fn(() => ({
  renderAsync: async () => ({
    saveAsync: async ({ format, base64 }) => (format === "jpeg" && base64 ? { base64: "/9j/" } : {})
  })
}));
ImageManipulator.manipulate = () => ({ resize });

function selectPhoto(width, height) {
  const assets = [{ uri: "file:///truck.heic", width, height }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

test("a chosen photo becomes a JPEG data URL", async () => {
  selectPhoto(4000, 3000);

  expect(await pickPhoto()).toBe("data:image/jpeg;base64,/9j/");
});

test.each([
  [4000, 3000, { width: 480 }],
  [3000, 4000, { height: 480 }]
])("a photo of %i by %i is resized to %j", async (width, height, expectedSize) => {
  selectPhoto(width, height);

  await pickPhoto();

  expect(resize).toHaveBeenLastCalledWith(expectedSize);
});

test("cancelling gives null", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto()).toBeNull();
});
