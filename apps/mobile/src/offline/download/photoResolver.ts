import { buildPhotoPath, downloadImage } from "../../api/photos";
import { getInspectionPaths } from "../records/paths";
import { listPhotoFiles } from "../records/record";
import type { WorkspaceContext } from "../workspaceContext";

/** Finds a photo's local file, or downloads it. Photos are private, so no image cache holds them. */
export class PhotoResolver {
  private readonly downloadsByPath = new Map<string, Promise<void>>();

  constructor(private readonly context: WorkspaceContext) {}

  /** Returns null when the file is not on this phone. */
  async findUri(inspectionId: string, photoId: string): Promise<string | null> {
    const { fileStorage, staff } = this.context;
    const record = this.context.records.get(inspectionId);
    const localPhoto =
      record && listPhotoFiles(record).find(({ id }) => id === photoId);
    const localUri =
      localPhoto && (await fileStorage.getUri(localPhoto.localPath));
    const paths = getInspectionPaths(staff.id, inspectionId);
    return localUri ?? fileStorage.getUri(paths.getDownloadPath(photoId));
  }

  /** Returns null when neither this phone nor the server has the file. */
  async getUri(inspectionId: string, photoId: string): Promise<string | null> {
    const { staff, state } = this.context;
    const uri = await this.findUri(inspectionId, photoId);
    const view = state.getState().viewsById[inspectionId];
    const remoteKey = view?.photosById[photoId]?.remoteKey;
    if (uri || !remoteKey) return uri;

    const paths = getInspectionPaths(staff.id, inspectionId);
    await this.download(remoteKey, paths.getDownloadPath(photoId));
    return this.findUri(inspectionId, photoId);
  }

  private download(remoteKey: string, path: string): Promise<void> {
    const { client, fileStorage } = this.context;
    const download =
      this.downloadsByPath.get(path) ??
      downloadImage(client, buildPhotoPath(remoteKey))
        .then((bytes) => fileStorage.writeFile(path, bytes))
        .finally(() => this.downloadsByPath.delete(path));
    this.downloadsByPath.set(path, download);
    return download;
  }
}
