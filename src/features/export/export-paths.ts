import type { ExportPlan } from './export-plan';

export interface ExportPaths {
  cutDirectory: string;
  cutVideo: string;
  cutRecord: string;
  segmentDirectory: string;
  /** The last upload request that was sent to the server. */
  uploadRequest: string;
  captionedDirectory: string;
  captionedVideo: string;
  captionedPlanKey: string;
}

/** Exports lie in the take's directory, so they are deleted with it. Sharing shows the names. */
export function getExportPaths({ directory }: ExportPlan): ExportPaths {
  const cutDirectory = `${directory}/export/cut`;
  const captionedDirectory = `${directory}/export/captioned`;
  return {
    cutDirectory,
    cutVideo: `${cutDirectory}/Daytake.mp4`,
    cutRecord: `${cutDirectory}/record.json`,
    segmentDirectory: `${cutDirectory}/segments`,
    uploadRequest: `${directory}/export/upload-request.json`,
    captionedDirectory,
    captionedVideo: `${captionedDirectory}/Daytake.mp4`,
    captionedPlanKey: `${captionedDirectory}/plan.json`,
  };
}
