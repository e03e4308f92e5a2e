/** An estimate of a value that drifts as a random walk. */
export interface Estimate {
  value: number;
  variance: number;
}

/** An estimate of a position whose velocity, per second, decays towards 0. */
export interface MovingEstimate extends Estimate {
  velocity: number;
  velocityVariance: number;
  covariance: number;
}

/** `noise` is the standard deviation of `value`, and `typicalSpeed` that of the velocity. */
export function startMovingEstimate(
  value: number,
  noise: number,
  typicalSpeed: number,
): MovingEstimate {
  return {
    value,
    variance: noise ** 2,
    velocity: 0,
    velocityVariance: typicalSpeed ** 2,
    covariance: 0,
  };
}

/** `typicalSpeed` is the standard deviation of the velocity after many times `decaySec`. */
export function predictMovingEstimate(
  estimate: MovingEstimate,
  elapsedSec: number,
  decaySec: number,
  typicalSpeed: number,
): MovingEstimate {
  // The closed form of an integrated Ornstein-Uhlenbeck process.
  const decay = Math.exp(-elapsedSec / decaySec);
  const travelSec = decaySec * (1 - decay);
  const speedVariance = typicalSpeed * typicalSpeed;
  const excessVariance = estimate.velocityVariance - speedVariance;
  return {
    value: estimate.value + travelSec * estimate.velocity,
    variance:
      estimate.variance +
      travelSec * (2 * estimate.covariance + travelSec * excessVariance) +
      2 * speedVariance * decaySec * (elapsedSec - travelSec),
    velocity: decay * estimate.velocity,
    velocityVariance: speedVariance + decay * decay * excessVariance,
    covariance:
      decay * (estimate.covariance + travelSec * excessVariance) + travelSec * speedVariance,
  };
}

export function correctMovingEstimate(
  prediction: MovingEstimate,
  measurement: Estimate,
): MovingEstimate {
  const error = measurement.value - prediction.value;
  const errorVariance = prediction.variance + measurement.variance;
  const gain = prediction.variance / errorVariance;
  const velocityGain = prediction.covariance / errorVariance;
  return {
    value: prediction.value + gain * error,
    variance: (1 - gain) * prediction.variance,
    velocity: prediction.velocity + velocityGain * error,
    velocityVariance: prediction.velocityVariance - velocityGain * prediction.covariance,
    covariance: (1 - gain) * prediction.covariance,
  };
}

/** `drift` is the standard deviation of the value's change since `estimate`. */
export function correctEstimate(
  estimate: Estimate,
  measurement: Estimate,
  drift: number,
): Estimate {
  const variance = estimate.variance + drift * drift;
  const gain = variance / (variance + measurement.variance);
  return {
    value: estimate.value + gain * (measurement.value - estimate.value),
    variance: (1 - gain) * variance,
  };
}

/**
 * Returns the negative log-likelihood of `error`, in nats and up to a constant, under a Student's t
 * distribution with 3 degrees of freedom: limbs and occlusion make outliers common.
 */
export function computeErrorCost(error: number, variance: number): number {
  const tailFactor = 1 + (error * error) / (3 * variance);
  return Math.log(Math.sqrt(variance) * tailFactor * tailFactor);
}
