declare module 'xcode' {
  interface ObjectReference {
    value: string;
  }

  /** The fields that xcodeProject.ts reads, from objects of any type. */
  export interface ProjectObject {
    isa: string;
    path?: string;
    sourceTree?: string;
    mainGroup?: string;
    fileRef?: string;
    children?: ObjectReference[];
    targets?: ObjectReference[];
    buildPhases?: ObjectReference[];
    files?: ObjectReference[];
  }

  export function project(path: string): {
    parseSync(): {
      hash: {
        project: {
          rootObject: string;
          objects: Record<string, Record<string, ProjectObject>>;
        };
      };
    };
  };
}
