#pragma once

#include <sys/types.h>

#include <string>

#include "icmp/FileDescriptor.h"

namespace pingtone::test {

/** The preview's stdio executable. The destructor ends its input and expects a clean exit. */
class EngineProcess {
 public:
  EngineProcess();
  ~EngineProcess();

  void writeLine(const std::string& line) const;
  /** Throws when no line arrives within 30 s. */
  [[nodiscard]] std::string readLine() const;

  /** Returns once every thread has stopped. */
  void suspendProcess() const;
  void resumeProcess() const;

 private:
  FileDescriptor channel_;
  pid_t processId_ = -1;
};

}  // namespace pingtone::test
