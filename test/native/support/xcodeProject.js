import path from 'node:path';
import xcode from 'xcode';

import { resolveProjectPath } from './projectFiles';

const project = xcode
  .project(resolveProjectPath('ios/Meanwhile.xcodeproj/project.pbxproj'))
  .parseSync();
const { objects } = project.hash.project;
const { uuid, firstTarget: target } = project.getFirstTarget();

export const TARGET_ID = uuid;

function removeQuotes(value) {
  return String(value).replace(/^"(.*)"$/, '$1');
}

/** Returns [file reference id, project-relative path] pairs under a group. */
function listFileReferences(id, parentDirectory) {
  const node = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  const nodePath = path.posix.join(
    parentDirectory,
    removeQuotes(node.path ?? ''),
  );
  return node.children
    ? node.children.flatMap(child => listFileReferences(child.value, nodePath))
    : [[id, nodePath]];
}

/** Lists the files of the target's 'Resources' or 'Sources' build phase. */
export function listBuildPhaseFiles(phaseName) {
  const { mainGroup } = project.getFirstProject().firstProject;
  const pathsById = new Map(listFileReferences(mainGroup, 'ios'));
  const phaseId = target.buildPhases.find(
    phase => phase.comment === phaseName,
  ).value;
  return objects[`PBX${phaseName}BuildPhase`][phaseId].files.map(file =>
    pathsById.get(objects.PBXBuildFile[file.value].fileRef),
  );
}

export function getBuildSetting(configurationName, settingName) {
  const { buildConfigurations } =
    objects.XCConfigurationList[target.buildConfigurationList];
  const { buildSettings } = buildConfigurations
    .map(({ value }) => objects.XCBuildConfiguration[value])
    .find(({ name }) => name === configurationName);
  return removeQuotes(buildSettings[settingName]);
}
