#!/usr/bin/env bash
# Compiles the SDK-free Kotlin and runs its tests, without Gradle. It needs kotlinc and java on PATH,
# and JUnit 4 at JUNIT_CLASSPATH. KOTLIN_HOME is the directory of the compiler's bin/ and lib/.
set -euo pipefail
cd "$(dirname "$0")/.."

source_directory=modules/capture-engine/android/src
core_path=java/expo/modules/captureengine/core
kotlin_home=${KOTLIN_HOME:-${CONDA_PREFIX:?set KOTLIN_HOME or CONDA_PREFIX}/libexec/kotlin}

classpath=${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar}
for library in kotlin-stdlib kotlin-test kotlin-test-junit; do
  classpath+=:$kotlin_home/lib/$library.jar
done

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

# The benchmark is compiled too, so that a change to the core cannot break it unnoticed.
kotlinc -J-XX:TieredStopAtLevel=1 -Werror -Xjdk-release=11 -classpath "$classpath" \
  -d "$output_directory" "$source_directory"/{main,test}/"$core_path" bench/android-detector

test_classes=()
for test_path in "$source_directory/test/$core_path"/*Test.kt; do
  test_classes+=("expo.modules.captureengine.core.$(basename "$test_path" .kt)")
done
java -classpath "$classpath:$output_directory" org.junit.runner.JUnitCore "${test_classes[@]}"
