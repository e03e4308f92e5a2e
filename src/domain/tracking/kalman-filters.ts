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

/** Errors follow a Student's t distribution: limbs and occlusion make outliers common. */
const DEGREES_OF_FREEDOM = 3;

/** `speedVariance` is the variance that the velocity reaches after many times `decaySec`. */
export function predictMovingEstimate(
  estimate: MovingEstimate,
  elapsedSec: number,
  decaySec: number,
  speedVariance: number,
): MovingEstimate {
  // The closed form of an integrated Ornstein-Uhlenbeck process.
  const decay = Math.exp(-elapsedSec / decaySec);
  const travelSec = decaySec * (1 - decay);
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

/** `drift` is the standard deviation of the change in one second. */
export function predictEstimate(estimate: Estimate, elapsedSec: number, drift: number): Estimate {
  return { value: estimate.value, variance: estimate.variance + drift * drift * elapsedSec };
}

export function correctEstimate(prediction: Estimate, measurement: Estimate): Estimate {
  const gain = prediction.variance / (prediction.variance + measurement.variance);
  return {
    value: prediction.value + gain * (measurement.value - prediction.value),
    variance: (1 - gain) * prediction.variance,
  };
}

/** Returns the negative log-likelihood of `measurement`, in nats, up to a constant. */
export function computeErrorCost(prediction: Estimate, measurement: Estimate): number {
  const error = measurement.value - prediction.value;
  const variance = prediction.variance + measurement.variance;
  const tailCost = Math.log(1 + (error * error) / (DEGREES_OF_FREEDOM * variance));
  return (Math.log(variance) + (DEGREES_OF_FREEDOM + 1) * tailCost) / 2;
}
