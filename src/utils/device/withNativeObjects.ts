interface NativeObject {
  dispose(): void;
}

type Hold = <T extends NativeObject>(object: T) => T;

/** Frees all that the job held once it ends: a picture is megabytes that JavaScript cannot see. */
export async function withNativeObjects<Result>(job: (hold: Hold) => Promise<Result>) {
  const held: NativeObject[] = [];
  try {
    return await job((object) => {
      held.push(object);
      return object;
    });
  } finally {
    held.forEach((object) => object.dispose());
  }
}
